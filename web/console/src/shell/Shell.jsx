// The header with its navigation, over the current screen.
import { compassOutline } from 'ionicons/icons';
import { useEffect } from 'react';
import { Link, Route, Switch, useLocation } from 'wouter';
import { useMeQuery, useOrgQuery, useVehicles } from '../api/queries.js';
import { Icon } from '../components/Icon.jsx';
import { Screen } from '../components/Screen.jsx';
import { Empty, Loaded } from '../components/States.jsx';
import { dismissToast } from '../components/Toast.jsx';
import mark from '../mark.svg';
import { AccountMenu } from '../screens/account/AccountMenu.jsx';
import { useLinkTo } from '../utils/chosen-date.js';
import { CrashGuard } from './CrashGuard.jsx';
import { SCREENS } from './screens.js';
import classes from './Shell.module.css';

export function Shell() {
  const org = useOrgQuery();
  const me = useMeQuery();
  const [path] = useLocation();
  useEffect(dismissToast, [path]);
  const notLoaded = [org, me].find((query) => !query.data);
  return (
    <div className={classes.shell}>
      <header className={classes.header}>
        <div className={classes.org}>
          <img src={mark} alt="" width={32} height={32} />
          <span className="clip">{org.data?.name}</span>
        </div>
        {!notLoaded && <Navigation path={path} />}
        {me.data && <AccountMenu user={me.data} className={classes.link} />}
      </header>
      <main className={classes.screen}>
        <CrashGuard key={path}>{notLoaded ? <Loaded query={notLoaded} what="the console" /> : <Screens />}</CrashGuard>
      </main>
    </div>
  );
}

function Navigation({ path }) {
  const linkTo = useLinkTo();
  const isNewOrg = useVehicles().data?.length === 0;
  const isAt = (screen) => path === screen.path || path.startsWith(`${screen.path}/`);
  return (
    <nav aria-label="Screens" className={classes.navigation}>
      {SCREENS.filter((screen) => screen.label && (isNewOrg || !screen.onlyWhenNew)).map((screen) => (
        <Link
          key={screen.path}
          href={linkTo(screen.path)}
          className={classes.link}
          aria-current={isAt(screen) && 'page'}
        >
          <Icon icon={screen.icon} />
          {screen.label}
        </Link>
      ))}
    </nav>
  );
}

const Screens = () => (
  <Switch>
    {SCREENS.map(({ path, pattern, component }) => (
      <Route key={path} path={pattern ?? path} component={component} />
    ))}
    <Screen title="Not found">
      <Empty icon={compassOutline} title="There is no screen at this address" text="Choose one from the bar above." />
    </Screen>
  </Switch>
);
