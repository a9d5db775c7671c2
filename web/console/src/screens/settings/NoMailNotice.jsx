import { useOrg } from '../../api/queries.js';
import { Notice } from '../../components/Notice.jsx';

export const NoMailNotice = () =>
  !useOrg().mailConfigured && (
    <Notice tone="warning">
      No mail server is set, so customers get no emails. Whoever runs this server can set one with SMTP_URL.
    </Notice>
  );
