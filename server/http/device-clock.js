// A phone's clock may be wrong. Each request carries it in X-Device-Time, and the times in that request are moved by
// the difference when it is over a minute. The reply carries the server's clock in X-Server-Time.
import { MINUTE, toIso } from '@route-manager/core/time';

export function correctDeviceClock(app, services) {
  app.decorateRequest('clockErrorMs', 0);

  // Measured when the headers arrive, so that a slow upload does not look like a slow clock.
  app.addHook('onRequest', (request, reply, done) => {
    const deviceTime = request.headers['x-device-time'];
    const error = deviceTime ? services.now() - Date.parse(deviceTime) : 0;
    if (Math.abs(error) > MINUTE) request.clockErrorMs = error;
    if (deviceTime) reply.raw.setHeader('x-server-time', toIso(services.now()));
    done();
  });

  app.decorateRequest('correctTime', function (at) {
    const ms = Date.parse(at) + this.clockErrorMs;
    // The clock may have been changed since the tap. Nothing that a phone reports has yet to happen.
    const impossible = ms < 0 || ms > services.now() + MINUTE;
    return toIso(impossible ? services.now() : ms);
  });
}
