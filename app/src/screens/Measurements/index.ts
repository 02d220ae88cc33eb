export { MatrixCard } from './MatrixCard';
export { MeasurementFields } from './MeasurementFields';
export { Measurements } from './Measurements';
export { useJumpConfirmation } from './useJumpConfirmation';
