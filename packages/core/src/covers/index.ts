export { createCoverService, type CoverService } from './coverService';
