import { ensureWebBuild } from '../../scripts/expo';

export default ensureWebBuild;
