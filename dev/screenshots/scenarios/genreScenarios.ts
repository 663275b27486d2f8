import {
  captureCategoryFilter,
  captureCategoryLibraries,
  captureCategoryStates,
} from '../categoryScreens';
import type { ScenarioTools } from '../Scenario';

export function captureGenreStates(tools: ScenarioTools): Promise<void> {
  return captureCategoryStates(tools, 'Genre', 'Jazz');
}

export function captureGenreLibraries(tools: ScenarioTools): Promise<void> {
  return captureCategoryLibraries(tools, 'Genre');
}

export function captureGenreFilter(tools: ScenarioTools): Promise<void> {
  return captureCategoryFilter(tools, 'Genre');
}
