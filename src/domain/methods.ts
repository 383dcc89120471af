export const METHOD_IDS = [
  'drone_spray',
  'boom',
  'backpack',
  'mistblower',
  'drone_mapping',
] as const;
export type MethodId = (typeof METHOD_IDS)[number];

export interface Method {
  /** The ForecastHour property that holds the wind at the method's height. */
  windMetric: 'wind10' | 'wind120';
  isSpray: boolean;
  usesKp: boolean;
  usesHeatStress: boolean;
  usesSun: boolean;
}

const GROUND_SPRAY: Method = {
  windMetric: 'wind10',
  isSpray: true,
  usesKp: false,
  usesHeatStress: false,
  usesSun: false,
};

export const METHODS: Record<MethodId, Method> = {
  drone_spray: { ...GROUND_SPRAY, usesKp: true },
  boom: GROUND_SPRAY,
  backpack: { ...GROUND_SPRAY, usesHeatStress: true },
  mistblower: GROUND_SPRAY,
  drone_mapping: {
    windMetric: 'wind120',
    isSpray: false,
    usesKp: true,
    usesHeatStress: false,
    usesSun: true,
  },
};
