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

  /** An uninstall may discard rows that were pending, or whose iCloud zone had been deleted. */
  recordUninstall(rows, deletedRemoteNames) {
    for (const [name, { content, pending }] of rows) {
      const isNewestVersion = content.updatedAt === this.minUpdatedAtByName.get(name);
      if (isNewestVersion && (pending || deletedRemoteNames.has(name))) this.minUpdatedAtByName.delete(name);
    }
  }

  assertNoLostWrite(finalRows) {
    const lostWrites = [...this.minUpdatedAtByName].filter(
      ([name, minUpdatedAt]) => (finalRows.get(name)?.content.updatedAt ?? "") < minUpdatedAt,
    );
    expect(lostWrites).toEqual([]);
    for (const [name, { content }] of finalRows) {
      expect(this.versionsByName.get(name)).toContainEqual(content);
    }
  }
}
