import { randomUUID } from 'node:crypto';

import { READINGS_CSV_LABELS } from '../../src/domain/export/readings-csv-labels';
import type { Household } from '../../src/domain/household';
import {
  analyzeImport,
  listOpenQuestions,
  type ImportOptions,
  type ImportQuestion,
} from '../../src/domain/import/analyze-import';
import { createCheckpoint } from '../../src/domain/import/checkpoint';
import type { ImportSource } from '../../src/domain/import/import-source';
import { listAssignments } from '../../src/domain/import/plan/assignments';
import type { PlanChoices } from '../../src/domain/import/plan/plan-counter';
import { planImport, type ImportPlan } from '../../src/domain/import/plan/plan-import';
import type { ImportSeries } from '../../src/domain/import/series/import-series';
import { buildCollections } from '../../src/domain/records';
import { SAMPLE_SETTINGS } from '../sample/sample-household';

export interface ImportProposal {
  /** The series that start selected. */
  series: ImportSeries[];
  questions: ImportQuestion[];
  plan: ImportPlan;
}

export interface ProposalSettings extends ImportOptions, Partial<PlanChoices> {
  preferredMeterId?: string;
}

export function createEmptyHousehold(timeZone = SAMPLE_SETTINGS.timeZone): Household {
  return {
    ...buildCollections(() => []),
    settings: { ...SAMPLE_SETTINGS, timeZone },
    seriesByCounter: new Map(),
  };
}

/** Returns what the import screen proposes for `source`. */
export async function proposeImport(
  source: ImportSource,
  household: Household,
  settings: ProposalSettings = {},
): Promise<ImportProposal> {
  const { preferredMeterId, resolutions = {}, runsBackwards = {} } = settings;
  const analysis = await analyzeImport(
    source,
    household.settings.timeZone,
    settings,
    createCheckpoint(),
  );
  const assignments = listAssignments(analysis, {
    household,
    preferredMeterId,
    getKindName: (kind) => READINGS_CSV_LABELS.en.kinds[kind],
  });
  return {
    series: assignments.map(({ series }) => series),
    questions: listOpenQuestions(analysis, analysis.recommendedIds),
    plan: planImport(analysis, assignments, {
      household,
      now: Date.now(),
      createId: randomUUID,
      choices: { resolutions, runsBackwards },
    }),
  };
}
