const PHONE_APP_URL = 'meterreadingtracker://supporter';

/**
 * Leads from Stripe's pages back to the phone app. The link is for browsers that open another app
 * only after a tap.
 */
export const RETURN_PAGE = `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta http-equiv="refresh" content="0; url=${PHONE_APP_URL}" />
    <title>Meter Reading Tracker</title>
  </head>
  <body style="margin: 35vh 16px 0; font: 600 20px/48px system-ui, sans-serif; text-align: center">
    <a href="${PHONE_APP_URL}">Back to the app<br /><span lang="de">Zurück zur App</span></a>
  </body>
</html>`;
