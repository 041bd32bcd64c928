export { formatTime, parseTime } from '../domain/times.js';
