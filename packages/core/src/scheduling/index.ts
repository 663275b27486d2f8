export { createKeyLinks, groupByKey } from './groupValues';
export { forEachInChunks, mapInChunks, processInChunks, yieldToEventLoop } from './processInChunks';
