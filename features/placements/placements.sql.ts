/** The total order of a track's placements, which the `placementHistory` view also uses. */
export const ORDER_OLDEST_FIRST = "ORDER BY placedAt, createdAt, id";
export const ORDER_NEWEST_FIRST = "ORDER BY placedAt DESC, createdAt DESC, id DESC";
