import { Anchor, Image, List } from '@mantine/core';
import { generate } from 'lean-qr';
import { toSvgDataURL } from 'lean-qr/extras/svg';
import { useOrg } from '../../api/queries.js';
import { Dialog } from '../../components/Dialog.jsx';
import { Notice } from '../../components/Notice.jsx';

/** How a driver gets the app's browser build. The code holds its address and no sign-in, so it can hang on a wall. */
export function DriverAppDialog({ onClose }) {
  const { driverAppUrl } = useOrg();
  const code = toSvgDataURL(generate(driverAppUrl), { off: 'white' });
  return (
    <Dialog title="Driver app" onClose={onClose}>
      {!driverAppUrl.startsWith('https:') && (
        <Notice tone="warning">
          A phone needs an https address for location, the camera and work with no signal. Ask whoever runs the server
          to set PUBLIC_URL to one.
        </Notice>
      )}
      <Image src={code} alt="QR code of the driver app" w={240} mx="auto" />
      <Anchor href={driverAppUrl} target="_blank" rel="noreferrer" underline="always" ta="center">
        {driverAppUrl}
      </Anchor>
      <List type="ordered">
        <List.Item>Point the phone’s camera at the code, or send the driver the link.</List.Item>
        <List.Item>Add the app to the home screen, as its first screen explains.</List.Item>
        <List.Item>Open it from there, and sign in with the driver’s email and password.</List.Item>
      </List>
    </Dialog>
  );
}
