import { words } from '../../i18n';
import { actions, useRoutes } from '../../store';
import { formatDate } from '../../utils/format';
import { Notice } from '../ui/Notice';
import { showError } from '../ui/Toast';

/** Says so when the route on screen is another day's, with the way back to today. */
export function PreviewNotice({ route }) {
  const today = useRoutes((routes) => routes.today);
  const todayRouteId = useRoutes((routes) => routes.todayRouteId);
  const isPreview = route.id !== todayRouteId;
  if (!isPreview && route.date === today) return null;

  const date = formatDate(route.date);
  return (
    <Notice
      tone="neutral"
      icon="calendar-outline"
      text={isPreview && route.date > today ? words.today.preview(date) : words.today.notToday(date)}
      action={
        isPreview && { label: words.today.backToToday, onPress: () => actions.showRoute(todayRouteId).catch(showError) }
      }
    />
  );
}
