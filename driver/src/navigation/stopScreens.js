// The screens that are about one stop. They are wrapped here, apart from the navigator, so that Sign-in runs none of them.
import { PhotoScreen } from '../screens/PhotoScreen';
import { ProofScreen } from '../screens/ProofScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { SignatureScreen } from '../screens/SignatureScreen';
import { StopDetailScreen } from '../screens/StopDetailScreen';
import { withStop } from './withStop';

export const Photo = withStop(PhotoScreen);
export const Proof = withStop(ProofScreen);
export const Scanner = withStop(ScannerScreen);
export const Signature = withStop(SignatureScreen);
export const StopDetail = withStop(StopDetailScreen);
