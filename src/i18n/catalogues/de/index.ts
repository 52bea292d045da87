import account from './account.json';
import core from './core.json';
import garages from './garages.json';
import rentals from './rentals.json';
import transfer from './transfer.json';
import widgets from './widgets.json';

export default { ...core, ...account, ...rentals, ...garages, ...widgets, ...transfer };
