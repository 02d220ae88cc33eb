export const HEADER = 'Name,Email,Birth date,Date,Weight (kg),Height (cm)';

export const VISITS = [
  HEADER,
  'Ana Ruiz,ana@mesura.test,1990-05-14,2024-03-01,70,175',
  'Tom Becker,,,2024-03-02,80,160',
  'Ana Ruiz,ana@mesura.test,1990-05-14,2024-04-01,69,175',
];
