import { measurementRoutes } from '@mesura/domain/measurements';
import { type Demo, VISIT_DAY_OFFSETS } from './demo';
import { listDemoFiles, type VisitedPatient } from './listDemoFiles';

type Reading = [weightKg: number, waistCm?: number, hipCm?: number, bodyFatPct?: number];

/** One reading for each entry of `VISIT_DAY_OFFSETS`. */
const SERIES: Record<VisitedPatient, { heightCm: number; growthPerVisitCm?: number; readings: Reading[] }> = {
  ana: {
    heightCm: 165,
    readings: [
      [80, 92, 108, 35],
      [78.9, 91],
      [78.2, 90, 107, 34.1],
      [76.6, 88, 105.5, 33.2],
      [76.9],
      [75, 86, 104, 32],
    ],
  },
  begona: {
    heightCm: 160,
    readings: [
      [84.2, 101, 112, 42.5],
      [83.1, 100],
      [82.6, 98.5, 111, 41.6],
      [81.4, 97, 110, 40.9],
    ],
  },
  grace: {
    heightCm: 172,
    readings: [
      [91, 99, 116, 39.4],
      [90.1, 98],
      [88.9, 97, 115, 38.5],
      [84.4, 94, 112, 37.6],
    ],
  },
  noor: {
    heightCm: 168,
    readings: [
      [51.5, 66, 89, 20.5],
      [50.8, 65.5],
      [49.9, 65, 88, 19.6],
    ],
  },
  tom: {
    heightCm: 183,
    readings: [
      [94, 104, 107, 27.8],
      [91.6, 102],
      [89.2, 99, 105, 25.1],
      [87.5, 96],
      [85.6, 93, 103, 22.4],
    ],
  },
  leo: { heightCm: 135, growthPerVisitCm: 1, readings: [[30], [30.6], [31.4]] },
  iker: {
    heightCm: 178,
    readings: [
      [86.3, 95, 102, 24.2],
      [84.5, 93, 101, 23.1],
    ],
  },
  pablo: {
    heightCm: 175,
    readings: [
      [97.4, 109, 110],
      [95.8, 107],
      [94.1, 105, 108],
    ],
  },
};

export async function seedMeasurements(demo: Demo): Promise<void> {
  for (const { patient, nutritionist, params } of listDemoFiles(demo)) {
    const { heightCm, growthPerVisitCm = 0, readings } = SERIES[patient];
    for (const [visitIndex, dayOffset] of VISIT_DAY_OFFSETS[patient].entries()) {
      const reading = readings[visitIndex];
      if (!reading) {
        throw new Error(`SERIES.${patient}.readings has no entry at index ${visitIndex}`);
      }
      const [weightKg, waistCm, hipCm, bodyFatPct] = reading;
      await nutritionist.call(measurementRoutes.create, {
        params,
        body: {
          date: demo.getDate(dayOffset),
          heightCm: heightCm + visitIndex * growthPerVisitCm,
          weightKg,
          waistCm,
          hipCm,
          bodyFatPct,
        },
      });
    }
  }
}
