export { PlottedPins as GarageMap } from './PlottedPins';
