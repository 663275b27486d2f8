import type { Phone, PhoneOptions, PhoneSize } from '../automation/previewSession';

export interface ScenarioTools {
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  /** Saves the current screen in light and dark, by default on the regular and the small phone. */
  captureScreen: (
    phone: Pick<Phone, 'page'>,
    name: string,
    phoneSizes?: PhoneSize[],
  ) => Promise<void>;
}

/** Every function that a file in `scenarios` exports is one scenario. */
export type Scenario = (tools: ScenarioTools) => Promise<void>;
