export { forEachInChunks, mapInChunks, processInChunks, yieldToEventLoop } from './processInChunks';
