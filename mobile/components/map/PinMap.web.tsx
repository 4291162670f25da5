export { PlainMap as PinMap } from './PlainMap';
