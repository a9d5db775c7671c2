import { PROOF_KINDS } from '@route-manager/core/proof-policy';
import { ProofTask } from '../components/proof/ProofTask';
import { Header } from '../components/ui/Header';
import { Dock } from '../components/ui/Dock';
import { MainButton } from '../components/ui/Button';
import { Group } from '../components/ui/Row';
import { Screen, Scroll } from '../components/ui/Screen';
import { words } from '../i18n';
import { useVisit } from '../store';

export function ProofScreen({ navigation, stop }) {
  const { policy } = useVisit(stop.id);
  const requiredFirst = [
    ...PROOF_KINDS.filter((kind) => policy?.[kind]),
    ...PROOF_KINDS.filter((kind) => !policy?.[kind]),
  ];
  const footer = (
    <Dock>
      <MainButton label={words.done} icon="checkmark" onPress={navigation.goBack} />
    </Dock>
  );

  return (
    <Screen
      head={<Header title={words.proof.title} subtitle={stop.order.customerName} onBack={navigation.goBack} />}
      footer={footer}
    >
      <Scroll>
        <Group>
          {requiredFirst.map((kind) => (
            <ProofTask
              key={kind}
              stopId={stop.id}
              kind={kind}
              onOpen={(screen) => navigation.navigate(screen, { stopId: stop.id })}
            />
          ))}
        </Group>
      </Scroll>
    </Screen>
  );
}
