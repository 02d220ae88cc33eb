// `nutritionist` and `patient` hold the record under test. `expiredPractice` is that nutritionist after expiry.

export const SUBSCRIBED_NUTRITIONISTS = ['nutritionist', 'otherNutritionist', 'formerNutritionist'];

export const NUTRITIONISTS = [...SUBSCRIBED_NUTRITIONISTS, 'expiredPractice'];

export const PATIENTS = ['patient', 'otherPatient'];

export const SIGNED_IN_USERS = [...NUTRITIONISTS, ...PATIENTS];

export const EVERYONE = ['anonymous', ...SIGNED_IN_USERS];

export const RECORD_WRITERS = ['nutritionist'];

export const RECORD_PRACTICE = ['nutritionist', 'expiredPractice'];

export const RECORD_READERS = [...RECORD_PRACTICE, 'patient'];
