import { Camera } from 'expo-camera';
import { useState } from 'react';
import PermissionPrompt from './PermissionPrompt';
import Viewfinder from './Viewfinder';

// In a browser, a camera that is busy or missing answers the request as if it were denied.
const mayUseCamera = async () =>
  (await Camera.requestCameraPermissionsAsync()).granted || (await Camera.getCameraPermissionsAsync()).granted;

/** `open(props)` asks for the camera if need be. `view` is then the viewfinder, or the prompt if it was refused. */
export function useCamera() {
  const [request, setRequest] = useState(null);
  const close = () => setRequest(null);
  const refused = (
    <PermissionPrompt
      what="the camera"
      why="An installation needs at least one photo. The serial can still be typed."
      onClose={close}
    />
  );
  return {
    open: async (props) => setRequest({ props, granted: await mayUseCamera() }),
    view: request && (request.granted ? <Viewfinder {...request.props} onClose={close} /> : refused),
  };
}
