import { isByAnotherDriver, nextStep } from '@route-manager/core/driver-stop';
import { missingProof } from '@route-manager/core/proof-policy';
import { isAhead, stateOf } from '@route-manager/core/stop-state';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../components/hooks/useAction';
import { useHandover } from '../components/hooks/useHandover';
import { useWallClock } from '../components/hooks/useOrgTime';
import { CallOffice, StillOwed } from '../components/route/CallOffice';
import { copyAddress, navigateToStop, openCustomLink } from '../components/stop/handOff';
import { RescheduleSheet } from '../components/stop/RescheduleSheet';
import { SameDoor } from '../components/stop/SameDoor';
import { StatusSheet } from '../components/stop/StatusSheet';
import { StepRefusal } from '../components/stop/StepRefusal';
import { StopCard, StopFacts } from '../components/stop/StopCard';
import { StopTasks } from '../components/stop/StopTasks';
import { View } from '../components/ui/elements';
import { Header } from '../components/ui/Header';
import { Button, MainButton } from '../components/ui/Button';
import { Dock } from '../components/ui/Dock';
import { Notice } from '../components/ui/Notice';
import { Group } from '../components/ui/Row';
import { Screen, Scroll } from '../components/ui/Screen';
import { showError, showToast } from '../components/ui/Toast';
import { words } from '../i18n';
import { actions, inOneDraw, useRoutes, useVisit } from '../store';
import { useStopNavigation } from './useStopNavigation';

/** Puts the stop off to the end of the route, and says so, with a word if that misses its window. */
function LaterButton({ stop, onPutOff }) {
  const clock = useWallClock();
  const { run } = useAction({ onError: showError });
  async function putOff() {
    const etaAt = await actions.putOff(stop.id);
    const isLate = etaAt > stop.order.windowEnd;
    showToast(isLate ? words.stop.putOffLate(stop.number, clock.time(etaAt)) : words.stop.putOff(stop.number));
    onPutOff();
  }
  return (
    <Button
      look="plain"
      icon="arrow-down"
      label={words.stops.putOff}
      guard
      onPress={() => run(putOff)}
      style={styles.second}
    />
  );
}

function StatusButton({ stopId, onStatus }) {
  const custom = useRoutes((routes) => routes.org?.customButton);
  const button = custom
    ? { icon: 'open-outline', label: custom.label, onPress: () => openCustomLink(custom, stopId) }
    : { icon: 'information-circle-outline', label: words.status.title, onPress: onStatus };
  return <Button look="plain" guard lines={2} style={styles.status} {...button} />;
}

export function StopDetailScreen({ navigation, stop }) {
  const stopId = stop.id;
  const { proofs, policy } = useVisit(stopId);
  const { openStop, showStops, goOn } = useStopNavigation();
  const orders = useHandover(stop).stops.length;
  const isTodays = useRoutes(({ places, todayRouteId }) => places.get(stopId)?.routeId === todayRouteId);
  const [sheet, setSheet] = useState(null);
  const { run, error, clearError } = useAction();

  const step = nextStep(stop);
  const main = {
    checkIn: { label: words.stop.checkIn, icon: 'location', take: (answer) => actions.checkIn(stopId, answer) },
    outcome: {
      label: words.stop.complete(orders),
      icon: 'checkmark-circle',
      take: (answer) => actions.complete(stopId, answer),
      move: showStops,
    },
    checkOut: { label: words.stops.checkOut, icon: 'exit-outline', take: () => actions.checkOut(stopId), move: goOn },
  }[step];
  const takeStep = (answer) => run(() => inOneDraw(() => main.take(answer), main.move));

  // A refusal for lack of proof lapses once the proof is there, and brings the missing rows into view meanwhile.
  const lacking = error?.code === 'proof_missing' && policy ? missingProof(policy, proofs) : [];
  const refusal =
    error?.code === 'proof_missing' ? lacking.length > 0 && { code: error.code, details: { kinds: lacking } } : error;
  const scroll = useRef(null);
  const tasksTop = useRef(0);
  useEffect(() => {
    if (error?.code === 'proof_missing') scroll.current.scrollTo({ y: tasksTop.current - GAP });
  }, [error]);

  // The sheet is a window of its own on a phone, and has to be gone before the screen under it goes.
  function leaveSheetAndStop() {
    setSheet(null);
    requestAnimationFrame(showStops);
  }

  const bar = (
    <>
      <StatusButton stopId={stopId} onStatus={() => setSheet('status')} />
      {isAhead(stop) && isTodays && <LaterButton stop={stop} onPutOff={showStops} />}
      {step === 'outcome' && (
        <Button
          look="plain"
          icon="calendar-outline"
          label={words.stop.reschedule}
          onPress={() => setSheet('reschedule')}
          style={styles.second}
        />
      )}
    </>
  );
  const footer = (
    <Dock bar={bar}>
      {main && (
        <>
          <StepRefusal
            error={refusal || null}
            stop={stop}
            onOpenStop={openStop}
            onConfirm={(answer) => takeStep({ confirmed: true, ...answer })}
            onClose={clearError}
          />
          <MainButton label={main.label} icon={main.icon} onPress={() => takeStep()} />
        </>
      )}
    </Dock>
  );
  const header = (
    <Header title={words.stop.title(stop.number)} subtitle={stop.order.customerName} onBack={navigation.goBack}>
      <CallOffice />
    </Header>
  );

  return (
    <Screen head={header} footer={footer}>
      <Scroll ref={scroll} contentStyle={styles.content}>
        {isByAnotherDriver(stop) && <Notice text={words.stop.byAnotherDriver} />}
        {stop.recordedBy && <Notice text={words.stop.byOffice} />}
        {stateOf(stop) === 'owed' && <StillOwed text={words.stop.owed} />}
        <StopCard stop={stop} />
        {step === 'checkIn' && <SameDoor stop={stop} />}
        {(step === 'outcome' || step === 'checkOut') && (
          <Group onLayout={({ nativeEvent }) => (tasksTop.current = nativeEvent.layout.y)}>
            {step === 'outcome' && <SameDoor stop={stop} canJoin />}
            <StopTasks
              stop={stop}
              highlightMissing={lacking.length > 0}
              onOpen={(screen) => navigation.navigate(screen, { stopId })}
            />
          </Group>
        )}
        <View style={styles.handOffs}>
          <Button
            icon="navigate"
            label={words.stop.navigate}
            guard
            onPress={() => navigateToStop(stop)}
            style={styles.handOff}
          />
          <Button
            icon="copy-outline"
            label={words.stop.copy}
            onPress={() => copyAddress(stop.order)}
            style={styles.handOff}
          />
        </View>
        <StopFacts stop={stop} />
      </Scroll>
      {sheet === 'status' && <StatusSheet stop={stop} onClose={() => setSheet(null)} />}
      {sheet === 'reschedule' && (
        <RescheduleSheet stopId={stopId} onRescheduled={leaveSheetAndStop} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

const GAP = 8;

const styles = StyleSheet.create({
  content: { paddingVertical: GAP, gap: GAP },
  handOffs: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  handOff: { flexGrow: 1 },
  status: { flex: 1, paddingHorizontal: 4 },
  second: { minWidth: '50%', paddingHorizontal: 4 },
});
