import { agenda } from './agenda';
import { appointments } from './appointments';
import { attention } from './attention';
import { auth } from './auth';
import { common } from './common';
import { diary } from './diary';
import { diaryReview } from './diaryReview';
import { evaluations } from './evaluations';
import { foods } from './foods';
import { goals } from './goals';
import { imports } from './imports';
import { link } from './link';
import { measurements } from './measurements';
import { myFile } from './myFile';
import { notices } from './notices';
import { patients } from './patients';
import { planEditor } from './planEditor';
import { plans } from './plans';
import { practice } from './practice';
import { recommendations } from './recommendations';
import { reports } from './reports';
import { settings } from './settings';
import { subscription } from './subscription';
import { tabs } from './tabs';
import { targets } from './targets';
import { visits } from './visits';

/** Each leaf holds both languages, so a missing translation is a type error. */
export const messages = {
  agenda,
  appointments,
  attention,
  auth,
  common,
  diary,
  diaryReview,
  evaluations,
  foods,
  goals,
  imports,
  link,
  measurements,
  myFile,
  notices,
  patients,
  planEditor,
  plans,
  practice,
  recommendations,
  reports,
  settings,
  subscription,
  tabs,
  targets,
  visits,
};
