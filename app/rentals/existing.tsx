import { deferredCode } from '@/deferred/deferredCode';

export default deferredCode.component((code) => code.ExistingRentalsScreen);
