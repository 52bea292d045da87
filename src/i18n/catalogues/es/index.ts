import account from './account.json';
import core from './core.json';
import device from './device.json';
import fuel from './fuel.json';
import garages from './garages.json';
import maintenance from './maintenance.json';
import refusals from './refusals.json';
import rentals from './rentals.json';
import statistics from './statistics.json';
import transfer from './transfer.json';
import widgets from './widgets.json';

export default {
  ...account,
  ...core,
  ...device,
  ...fuel,
  ...garages,
  ...maintenance,
  ...refusals,
  ...rentals,
  ...statistics,
  ...transfer,
  ...widgets,
};
