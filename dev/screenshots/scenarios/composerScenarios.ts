import {
  captureCategoryFilter,
  captureCategoryLibraries,
  captureCategoryStates,
} from '../categoryScreens';
import type { ScenarioTools } from '../Scenario';

export function captureComposerStates(tools: ScenarioTools): Promise<void> {
  return captureCategoryStates(tools, 'Composer', 'Theo Brandt');
}

export function captureComposerLibraries(tools: ScenarioTools): Promise<void> {
  return captureCategoryLibraries(tools, 'Composer');
}

export function captureComposerFilter(tools: ScenarioTools): Promise<void> {
  return captureCategoryFilter(tools, 'Composer');
}
