import common from './common.json';
import family from './family.json';
import history from './history.json';
import journal from './journal.json';
import label from './label.json';
import onboarding from './onboarding.json';
import premium from './premium.json';
import report from './report.json';
import result from './result.json';
import rules from './rules.json';
import scan from './scan.json';
import settings from './settings.json';
import sync from './sync.json';
import trip from './trip.json';

export const vi = {
  common,
  family,
  history,
  journal,
  label,
  onboarding,
  premium,
  report,
  result,
  rules,
  scan,
  settings,
  sync,
  trip,
};
