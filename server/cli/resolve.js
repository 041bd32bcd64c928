export { resolveEvent } from '../domain/lookUp.js';
