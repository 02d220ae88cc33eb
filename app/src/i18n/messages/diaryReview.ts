export const diaryReview = {};
