import { METRIC_NAMES } from '@mesura/domain/measurements';

export const measurements = {
  metric: { en: 'Metric', es: 'Medida' },
  metrics: METRIC_NAMES,
  emptyTitle: { en: 'No measurements yet', es: 'Aún no hay mediciones' },
  emptyMessage: {
    en: 'Add weight and height to start the charts and the progress matrix.',
    es: 'Añade el peso y la estatura para empezar las gráficas y la matriz de progreso.',
  },
  changeSince: { en: '{{change}} since {{date}}', es: '{{change}} desde {{date}}' },
  history: { en: 'Measurement history', es: 'Historial de mediciones' },
  homeScale: { en: 'Home scale', es: 'Báscula de casa' },
  matrix: { en: 'Progress matrix', es: 'Matriz de progreso' },
  matrixLegend: {
    en: 'Small figures show the change from the first value of the row.',
    es: 'Las cifras pequeñas indican el cambio desde el primer valor de la fila.',
  },
  matrixScrollHint: { en: 'Swipe for earlier dates.', es: 'Desliza para ver fechas anteriores.' },
  matrixEmpty: { en: 'It starts with the first measurement.', es: 'Empieza con la primera medición.' },

  add: { en: 'Add measurement', es: 'Añadir medición' },
  correct: { en: 'Correct measurement', es: 'Corregir medición' },
  optional: { en: 'Optional', es: 'Opcional' },
  bmiValue: { en: 'BMI {{value}}', es: 'IMC {{value}}' },
  bmiHint: { en: 'BMI follows from weight and height', es: 'El IMC se calcula con peso y estatura' },
  remove: { en: 'Remove measurement', es: 'Eliminar medición' },
  removeTitle: { en: 'Remove this measurement?', es: '¿Eliminar esta medición?' },
  removeMessage: {
    en: 'The measurement of {{date}} will no longer count in charts, goals or reports.',
    es: 'La medición del {{date}} dejará de contar en las gráficas, las metas y los informes.',
  },
  removeConfirm: { en: 'Remove', es: 'Eliminar' },

  jump: {
    title: { en: 'Is this large change right?', es: '¿Es correcto un cambio tan grande?' },
    description: {
      en: '{{metric}}: {{value}}, against {{reference}} on {{date}}.',
      es: '{{metric}}: {{value}}, frente a {{reference}} el {{date}}.',
    },
    confirm: { en: 'Save anyway', es: 'Sí, guardar' },
  },

  chart: {
    summary_one: { en: '{{metric}} chart, 1 point: {{latest}}', es: 'Gráfica de {{metric}}, 1 punto: {{latest}}' },
    summary_other: {
      en: '{{metric}} chart, {{count}} points, from {{first}} to {{latest}}',
      es: 'Gráfica de {{metric}}, {{count}} puntos, de {{first}} a {{latest}}',
    },
    goal: { en: 'Goal {{value}}', es: 'Meta {{value}}' },
    emptyMessage: {
      en: 'The chart starts with the first measurement that includes it.',
      es: 'La gráfica empieza con la primera medición que incluya este dato.',
    },
    period: { en: 'Period', es: 'Periodo' },
    periods: {
      all: { en: 'All', es: 'Todo' },
      year: { en: '1 year', es: '1 año' },
      quarter: { en: '3 months', es: '3 meses' },
    },
  },

  indicators: {
    title: { en: 'Indicators', es: 'Indicadores' },
    note: {
      en: 'WHO and NICE classes for adults who are not pregnant. Cut-offs vary by population.',
      es: 'Categorías de la OMS y del NICE para adultos, salvo en el embarazo. Los límites varían según la población.',
    },
    kinds: {
      bmi: METRIC_NAMES.bmi,
      waist: METRIC_NAMES.waistCm,
      waistToHip: { en: 'Waist-to-hip', es: 'Cintura/cadera' },
      waistToHeight: { en: 'Waist-to-height', es: 'Cintura/estatura' },
    },
    classes: {
      underweight: { en: 'Underweight', es: 'Bajo peso' },
      normal: { en: 'Normal', es: 'Normal' },
      overweight: { en: 'Overweight', es: 'Sobrepeso' },
      obesity1: { en: 'Obesity I', es: 'Obesidad I' },
      obesity2: { en: 'Obesity II', es: 'Obesidad II' },
      obesity3: { en: 'Obesity III', es: 'Obesidad III' },
      notIncreased: { en: 'No increased risk', es: 'Sin riesgo añadido' },
      healthy: { en: 'Healthy', es: 'Saludable' },
      increased: { en: 'Increased risk', es: 'Riesgo elevado' },
      substantiallyIncreased: { en: 'Substantially increased risk', es: 'Riesgo muy elevado' },
      high: { en: 'High risk', es: 'Riesgo muy elevado' },
    },
  },

  skinfolds: {
    title: { en: 'Body fat from skinfolds', es: 'Grasa corporal por pliegues' },
    needsDetails: {
      en: "The equations need the patient's date of birth and sex. Add them in Patient details.",
      es: 'Las ecuaciones necesitan la fecha de nacimiento y el sexo. Añádelos en Datos del paciente.',
    },
    noEquation: {
      en: "No skinfold equation was derived for this patient's age and sex. Enter a measured body fat instead.",
      es: 'Ninguna de las ecuaciones cubre la edad y el sexo de este paciente. Escribe la grasa corporal medida.',
    },
    method: { en: 'Equation', es: 'Ecuación' },
    methods: {
      durninWomersley: { en: 'Durnin-Womersley', es: 'Durnin-Womersley' },
      jacksonPollock3: { en: 'Jackson-Pollock 3', es: 'Jackson-Pollock 3' },
      jacksonPollock7: { en: 'Jackson-Pollock 7', es: 'Jackson-Pollock 7' },
    },
    population: {
      female: { en: 'For women aged {{min}} to {{max}}.', es: 'Para mujeres de {{min}} a {{max}} años.' },
      male: { en: 'For men aged {{min}} to {{max}}.', es: 'Para hombres de {{min}} a {{max}} años.' },
    },
    sites: {
      chest: { en: 'Chest', es: 'Pectoral' },
      midaxillary: { en: 'Midaxillary', es: 'Axilar medio' },
      biceps: { en: 'Biceps', es: 'Bíceps' },
      triceps: { en: 'Triceps', es: 'Tríceps' },
      subscapular: { en: 'Subscapular', es: 'Subescapular' },
      abdomen: { en: 'Abdomen', es: 'Abdominal' },
      suprailiac: { en: 'Suprailiac', es: 'Suprailíaco' },
      thigh: { en: 'Thigh', es: 'Muslo' },
    },
    result: {
      en: 'Estimated body fat: {{bodyFat}} (sum {{sum}} mm)',
      es: 'Grasa corporal estimada: {{bodyFat}} (suma de {{sum}} mm)',
    },
    apply: { en: 'Use this estimate', es: 'Usar esta estimación' },
  },
};
