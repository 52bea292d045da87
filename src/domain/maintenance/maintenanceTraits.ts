import { garageSchemas } from '../garages/garageSchemas';
import type { TraitTable } from '../records/traitTypes';
import { reminderFault } from '../reminders/reminderSchedule';
import { reminderSchemas } from '../reminders/reminderSchemas';
import { expensesOfJob } from './jobExpenses';
import { maintenanceSchemas } from './maintenanceSchemas';

const PLAIN = {
  parent: null,
  fileIds: null,
  searchText: null,
  gate: null,
  isReading: false,
  renewsId: true,
  linkedExpenses: null,
  fault: null,
} as const;

export const maintenanceTraits = {
  job: {
    ...PLAIN,
    searchText: ({ garage, note, work }) => [garage, note, ...work.flatMap((piece) => [piece.title, piece.note])],
    isReading: true,
    linkedExpenses: expensesOfJob,
  },
  reminder: { ...PLAIN, parent: 'paperId', fault: reminderFault },
  paper: PLAIN,
  tireSet: PLAIN,
  favourite: PLAIN,
  ownGarage: PLAIN,
} satisfies TraitTable<keyof (typeof maintenanceSchemas & typeof reminderSchemas & typeof garageSchemas)>;
