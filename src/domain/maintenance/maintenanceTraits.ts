import { garageSchemas } from '../garages/garageSchemas';
import type { TraitTable } from '../records/traitTypes';
import { reminderFault } from '../reminders/reminderSchedule';
import { reminderSchemas } from '../reminders/reminderSchemas';
import { expensesOfJob } from './jobExpenses';
import { maintenanceSchemas } from './maintenanceSchemas';

export const maintenanceTraits = {
  job: {
    parent: null,
    fileIds: null,
    searchText: ({ garage, note }) => [garage, note],
    gate: null,
    isReading: true,
    renewsId: true,
    linkedExpenses: expensesOfJob,
    fault: null,
  },
  reminder: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: reminderFault,
  },
  favourite: {
    parent: null,
    fileIds: null,
    searchText: null,
    gate: null,
    isReading: false,
    renewsId: true,
    linkedExpenses: null,
    fault: null,
  },
} satisfies TraitTable<keyof (typeof maintenanceSchemas & typeof reminderSchemas & typeof garageSchemas)>;
