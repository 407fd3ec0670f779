import type { TemperatureInputs } from './contracts/reports.ts';

type TemperatureLabel = 'cold' | 'mild' | 'warm' | 'hot';

export const BASELINE_WEEKS = 4;
export const FIRM_WEEK_DEALS = 30;

/** Where each label's range begins. */
export const TEMPERATURE_STEPS: Record<TemperatureLabel, number> = {
  cold: 0,
  mild: 30,
  warm: 60,
  hot: 80,
};

export function temperatureLabel(temperature: number): TemperatureLabel {
  if (temperature >= TEMPERATURE_STEPS.hot) return 'hot';
  if (temperature >= TEMPERATURE_STEPS.warm) return 'warm';
  return temperature >= TEMPERATURE_STEPS.mild ? 'mild' : 'cold';
}

/** clamp(50 + 25 × (week ÷ average − 1) + 2 × record share %), half up. */
export function marketTemperature(inputs: TemperatureInputs): number {
  const { weekDeals, weekRecords, baselineDeals, baselineWeeks } = inputs;
  // One division of whole numbers, so that an exact half never rounds down.
  const baseline = baselineDeals || 1;
  const week = weekDeals || 1;
  const surplus = baselineDeals ? weekDeals * baselineWeeks - baselineDeals : 0;
  const shift =
    (25 * surplus * week + 200 * weekRecords * baseline) / (baseline * week);
  return Math.min(100, Math.max(0, 50 + Math.round(shift)));
}

export const isProvisional = (inputs: TemperatureInputs): boolean =>
  inputs.baselineWeeks < BASELINE_WEEKS || inputs.weekDeals < FIRM_WEEK_DEALS;

/** This week against the weekly average, in whole %; null with no average. */
export function volumeChangePercent(inputs: TemperatureInputs): number | null {
  const { weekDeals, baselineDeals, baselineWeeks } = inputs;
  if (baselineDeals === 0) return null;
  return Math.round((100 * weekDeals * baselineWeeks) / baselineDeals) - 100;
}

export const recordSharePercent = (inputs: TemperatureInputs): number =>
  Math.round((100 * inputs.weekRecords) / (inputs.weekDeals || 1));
