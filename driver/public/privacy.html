<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Privacy in Route Manager</title>
  <main
    style="
      max-width: 36rem;
      margin: auto;
      padding: 0 0.5rem;
      font:
        1rem/1.5 system-ui,
        sans-serif;
    "
  >
    <h1>Privacy in Route Manager</h1>
    <p>
      The firm that gave you your sign-in is responsible for your data: it is the controller. The app sends your work to
      that firm's server, and the app's makers get none of it. Take any question or request about your data to your
      office.
    </p>
    <h2>Your position</h2>
    <p>
      It is collected from Start, or your first check-in, until your last check-out. The Android and iOS builds do this
      in the background too. It stops when you pause or sign out, and 2 hours after both your shift and your last stop.
    </p>
    <p>
      Your office sees where you are and have been. Customers get an arrival time, and can see the van on a map when
      their delivery is next. The trail is deleted after 30 days, unless your firm has set another period.
    </p>
    <h2>Your work</h2>
    <p>
      The firm keeps your name and contact details, the times of what you record, how far from the door you were, and
      how long your stops and drives take, to improve arrival times. It keeps the scans, signatures, photos and notes
      that you add. The camera and microphone are used only for those. Your phone keeps your routes and recent work.
    </p>
    <h2>Other companies</h2>
    <p>
      There are no adverts or analytics. Navigate gives the stop's place to the map app that you chose. If your firm has
      turned them on in its Android or iOS build, Mapbox sees which part of the map you view, and Sentry gets crash
      reports with your user id.
    </p>
  </main>
</html>
