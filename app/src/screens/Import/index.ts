export { Import } from './Import';
export { ImportScaleButton } from './ImportScaleButton';
