import { backup } from './messages/backup';
import { billing } from './messages/billing';
import { browserApp } from './messages/browser-app';
import { chartTexts } from './messages/chart-texts';
import { charts } from './messages/charts';
import { common } from './messages/common';
import { contracts } from './messages/contracts';
import { exportMessages } from './messages/export';
import { form } from './messages/form';
import { help } from './messages/help';
import { importMessages } from './messages/import';
import { importProblems } from './messages/import-problems';
import { lock } from './messages/lock';
import { meterEditor } from './messages/meter-editor';
import { meters } from './messages/meters';
import { offers } from './messages/offers';
import { handover, moving } from './messages/moving';
import { privacy } from './messages/privacy';
import { purchases } from './messages/purchases';
import { readings } from './messages/readings';
import { recoveryCode } from './messages/recovery-code';
import { reminders } from './messages/reminders';
import { report } from './messages/report';
import { restore } from './messages/restore';
import { round } from './messages/round';
import { savings } from './messages/savings';
import { scan } from './messages/scan';
import { settings } from './messages/settings';
import { shell } from './messages/shell';
import { solar } from './messages/solar';
import { styling } from './messages/styling';
import { supporter } from './messages/supporter';
import { sync } from './messages/sync';
import { syncReview } from './messages/sync-review';
import { tanks } from './messages/tanks';
import { tutorial } from './messages/tutorial';
import { unusualUse } from './messages/unusual-use';
import { vehicles } from './messages/vehicles';
import { virtualMeters } from './messages/virtual-meters';

/** Each key is the first segment of its messages' keys, as in `t('common.save')`. */
export const CATALOG = {
  backup,
  billing,
  browserApp,
  chartTexts,
  charts,
  common,
  contracts,
  export: exportMessages,
  form,
  handover,
  help,
  import: importMessages,
  importProblems,
  lock,
  meterEditor,
  meters,
  moving,
  offers,
  privacy,
  purchases,
  readings,
  recoveryCode,
  reminders,
  report,
  restore,
  round,
  savings,
  scan,
  settings,
  shell,
  solar,
  styling,
  supporter,
  sync,
  syncReview,
  tanks,
  tutorial,
  unusualUse,
  vehicles,
  virtualMeters,
};
