import application from './application';
import auth from './auth';
import bids from './bids';
import common from './common';
import customers from './customers';
import dashboard from './dashboard';
import errors from './errors';
import format from './format';
import inbox from './inbox';
import labels from './labels';
import photos from './photos';
import privacy from './privacy';
import profile from './profile';
import push from './push';
import requests from './requests';
import review from './review';
import templates from './templates';

export default {
  application,
  auth,
  bids,
  common,
  customers,
  dashboard,
  errors,
  format,
  inbox,
  labels,
  photos,
  privacy,
  profile,
  push,
  requests,
  review,
  templates,
};
