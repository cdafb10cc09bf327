const path = require('node:path');
const express = require('express');

const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

/** Returns an Express app that serves the fonts, and the preview page for every navigation. */
function createPreviewMiddleware() {
  return express()
    .use(express.static(path.join(__dirname, '../assets/fonts')))
    .use(express.static(path.dirname(ICON_FONT_PATH)))
    .use((request, response, next) => {
      if (request.get('Accept')?.startsWith('text/html')) {
        response.sendFile('preview.html', { root: __dirname });
      } else next();
    });
}

module.exports = { createPreviewMiddleware };
