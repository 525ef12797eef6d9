export const offline = {
  status: {
    unsupported: 'To store the app for offline use, open it over HTTPS in an ordinary window.',
    storing: 'Storing the app and its data in this browser. Stay connected until this is done.',
    stored: 'The app and its data are stored. It starts with no connection.',
    updateReady: 'An update is stored. Restart to use it.',
    failed: 'The app is not stored for offline use. Check the connection and the free space.',
  },
  restart: 'Restart',
  updateToast: 'An update is ready. Restart from Settings to use it.',
};
