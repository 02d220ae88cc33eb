export { LinkNutritionist } from './LinkNutritionist';
