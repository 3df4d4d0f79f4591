import { hasPurchases } from '../../meters/meter';
import type { ImportAnalysis } from '../analyze-import';
import type { Assignment } from './plan-import';
import {
  listCompatibleMeters,
  MODE_BY_SERIES_KIND,
  proposeTargets,
  type ImportTarget,
  type TargetContext,
} from './targets';

/** The user's changes to the proposed selection and targets, by series id. */
export interface AssignmentChoices {
  isSelected: Partial<Record<string, boolean>>;
  targets: Partial<Record<string, ImportTarget>>;
}

const NO_CHOICES: AssignmentChoices = { isSelected: {}, targets: {} };

/** Lists the selected series with their targets. */
export function listAssignments(
  analysis: ImportAnalysis,
  context: TargetContext,
  choices: AssignmentChoices = NO_CHOICES,
): Assignment[] {
  const selected = analysis.series.filter(
    ({ id }) => choices.isSelected[id] ?? analysis.recommendedIds.has(id),
  );
  const proposals = proposeTargets(selected, context);
  return selected.map((series, index) => {
    const chosen = choices.targets[series.id];
    // A chosen meter stops fitting if the kind of the series is changed afterwards.
    const fits =
      chosen &&
      (chosen.meterId === null ||
        listCompatibleMeters(context.household, series).some(({ id }) => id === chosen.meterId));
    const target = fits ? chosen : proposals[index];
    const hasOneTariff = hasPurchases({ mode: MODE_BY_SERIES_KIND[series.kind] });
    return { series, target: hasOneTariff ? { ...target, tariff: 'single' } : target };
  });
}
