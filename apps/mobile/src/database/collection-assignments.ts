import type { SqlConnection } from '../ports/sql-database';

/** The user's choice of a collection for a pack, until the server has it. */
export interface CollectionAssignment {
  packId: string;
  collectionId: string;
  collectionName: string;
  /** The collection was named on this phone and the server does not have it yet. */
  isNewCollection: boolean;
  /** The user was told that the collection has a live link. */
  isLinkAcknowledged: boolean;
  /** Why the pack was not added. A refused assignment remains until the user has seen it. */
  refusalCode: string | null;
}

interface AssignmentRow {
  pack_id: string;
  collection_id: string;
  collection_name: string;
  is_new_collection: number;
  is_link_acknowledged: number;
  refusal_code: string | null;
}

export async function listAssignments(
  database: SqlConnection,
  userId: string,
): Promise<CollectionAssignment[]> {
  const rows = await database.query<AssignmentRow>(
    'SELECT * FROM collection_assignments WHERE user_id = ? ORDER BY rowid',
    [userId],
  );
  return rows.map((row) => ({
    packId: row.pack_id,
    collectionId: row.collection_id,
    collectionName: row.collection_name,
    isNewCollection: row.is_new_collection === 1,
    isLinkAcknowledged: row.is_link_acknowledged === 1,
    refusalCode: row.refusal_code,
  }));
}

export async function saveAssignment(
  database: SqlConnection,
  userId: string,
  assignment: CollectionAssignment,
): Promise<void> {
  await database.query(
    `INSERT OR REPLACE INTO collection_assignments (pack_id, user_id, collection_id, collection_name,
       is_new_collection, is_link_acknowledged, refusal_code)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      assignment.packId,
      userId,
      assignment.collectionId,
      assignment.collectionName,
      Number(assignment.isNewCollection),
      Number(assignment.isLinkAcknowledged),
      assignment.refusalCode,
    ],
  );
}

export async function deleteAssignment(database: SqlConnection, packId: string): Promise<void> {
  await database.query('DELETE FROM collection_assignments WHERE pack_id = ?', [packId]);
}
