import type { Sheet } from './cells/cell';
import type { Checkpoint } from './checkpoint';
import { checkAmbiguousCommas } from './columns/ambiguous-comma';
import { profileColumns, type Column } from './columns/column';
import { detectColumnRoles } from './columns/column-roles';
import { readSheets, type ImportFile, type WorkbookReader } from './file/read-sheets';
import { findTables, type Table } from './table/find-tables';

export interface SourceTable {
  table: Table;
  /** With the roles as detected. */
  columns: Column[];
}

/** A file after the stages that no option affects. */
export interface ImportSource {
  fileName: string;
  tables: SourceTable[];
}

export async function createImportSource(
  fileName: string,
  sheets: readonly Sheet[],
  checkpoint: Checkpoint,
): Promise<ImportSource> {
  const tables: SourceTable[] = [];
  for (const table of await findTables(sheets, checkpoint)) {
    const profiles = profileColumns(table);
    await checkpoint();
    const roles = detectColumnRoles(table, profiles);
    const columns = profiles.map((profile) => ({ ...profile, role: roles[profile.index] }));
    checkAmbiguousCommas(table, columns);
    tables.push({ table, columns });
  }
  return { fileName, tables };
}

/** Throws an `ImportRefusal` if the file holds no table or exceeds a limit. */
export async function readImportSource(
  file: ImportFile,
  checkpoint: Checkpoint,
  readWorkbook?: WorkbookReader,
): Promise<ImportSource> {
  return createImportSource(
    file.name,
    await readSheets(file, checkpoint, { readWorkbook }),
    checkpoint,
  );
}
