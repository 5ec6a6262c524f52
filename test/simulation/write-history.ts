import { dequal } from "dequal";

import { getTableRows } from "../test-database";

/** Every synced row that is not a default, as `{ content, pending }` by record name. */
export async function getSyncedRows(database) {
  const [{ id, bodyFigureId, updatedAt, pending }] = await getTableRows(database, "preferences");
  const rowsByType = {
    Placement: await getTableRows(database, "placements"),
    Track: await getTableRows(database, "tracks"),
    SitePause: await getTableRows(database, "sitePauses"),
    Preferences: updatedAt === "1970-01-01T00:00:00.000Z" ? [] : [{ id, bodyFigureId, updatedAt, pending }],
  };
  const entries = Object.entries(rowsByType).flatMap(([type, rows]) =>
    rows.map(({ pending, ...content }) => [`${type}_${content.id ?? content.siteId}`, { content, pending }]),
  );
  return new Map(entries);
}

/** The oracle: every version that a user's write produced, independent of the sync engine. */
export class WriteHistory {
  versionsByName = new Map();
  /** The `updatedAt` that each record must at least have after convergence. */
  minUpdatedAtByName = new Map();
  uninstalledUpdatedAtByName = new Map();

  recordWrite(rowsBefore, rowsAfter) {
    for (const [name, { content }] of rowsAfter) {
      const previous = rowsBefore.get(name)?.content;
      if (dequal(previous, content)) continue;
      if (previous) expect(Date.parse(content.updatedAt)).toBeGreaterThan(Date.parse(previous.updatedAt));
      this.versionsByName.set(name, [...(this.versionsByName.get(name) ?? []), content]);
      if (content.updatedAt > (this.minUpdatedAtByName.get(name) ?? "")) {
        this.minUpdatedAtByName.set(name, content.updatedAt);
      }
    }
  }

  /** An uninstall discards the rows that were pending. The others must survive in iCloud. */
  recordUninstall(rows) {
    for (const [name, { content, pending }] of rows) {
      if (content.updatedAt !== this.minUpdatedAtByName.get(name)) continue;
      if (pending) this.minUpdatedAtByName.delete(name);
      else this.uninstalledUpdatedAtByName.set(name, content.updatedAt);
    }
  }

  /** A version may be lost only if both its device's app and its iCloud zone were deleted. */
  assertNoLostWrite(finalRows, deletedRemoteNames) {
    const requiredWrites = [...this.minUpdatedAtByName].filter(
      ([name, updatedAt]) =>
        !deletedRemoteNames.has(name) || this.uninstalledUpdatedAtByName.get(name) !== updatedAt,
    );
    const lostWrites = requiredWrites.filter(
      ([name, minUpdatedAt]) => (finalRows.get(name)?.content.updatedAt ?? "") < minUpdatedAt,
    );
    expect(lostWrites).toEqual([]);
    for (const [name, { content }] of finalRows) {
      expect(this.versionsByName.get(name)).toContainEqual(content);
    }
  }
}
