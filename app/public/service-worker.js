// The development server's worker: notifications and no cache. An export replaces this file.
importScripts('/notification-clicks.js');
