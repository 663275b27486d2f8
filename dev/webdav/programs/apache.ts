import { createHash } from 'node:crypto';

import { buildHtpasswd, type ServerProgram, type ServerSettings } from './ServerProgram';

const COMMON_MODULES = ['alias', 'authn_core', 'authn_file', 'authz_core', 'authz_user', 'ssl'];

interface ApacheSite {
  modules: string[];
  directives: string[];
  authType: 'Basic' | 'Digest';
  files: ServerProgram['files'] & { users: string };
}

function describeSite(settings: ServerSettings, site: ApacheSite): ServerProgram {
  const { stateDirectory, host, port, isHttps } = settings;
  const configuration = [
    ...[...site.modules, ...COMMON_MODULES].map(
      (name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`,
    ),
    `ServerName ${host}`,
    `Listen ${host}:${port}`,
    'User nobody',
    'Group nogroup',
    'PidFile server.pid',
    'DefaultRuntimeDir .',
    'ErrorLog error.log',
    'MaxKeepAliveRequests 0',
    ...site.directives,
    '<Location /dav>',
    `AuthType ${site.authType}`,
    'AuthName Music',
    'AuthUserFile users',
    'Require valid-user',
    '</Location>',
    ...(isHttps
      ? ['SSLEngine on', 'SSLCertificateFile certificate.pem', 'SSLCertificateKeyFile key.pem']
      : []),
  ];
  return {
    command: ['/usr/sbin/apache2', '-DFOREGROUND', '-d', stateDirectory, '-f', 'server.conf'],
    files: { ...site.files, 'server.conf': configuration.join('\n') },
  };
}

function listDavDirectives({ rootDirectory }: ServerSettings): string[] {
  return [`Alias /dav "${rootDirectory}"`, '<Location /dav>', 'Dav On', '</Location>'];
}

export function describeApache(settings: ServerSettings): ServerProgram {
  return describeSite(settings, {
    modules: ['mpm_event', 'auth_basic', 'dav', 'dav_fs'],
    directives: listDavDirectives(settings),
    authType: 'Basic',
    files: { users: buildHtpasswd(settings) },
  });
}

export function describeApacheWithDigest(settings: ServerSettings): ServerProgram {
  const account = `${settings.username}:Music`;
  const hash = createHash('md5').update(`${account}:${settings.password}`).digest('hex');
  return describeSite(settings, {
    modules: ['mpm_event', 'auth_digest', 'dav', 'dav_fs'],
    directives: listDavDirectives(settings),
    authType: 'Digest',
    files: { users: `${account}:${hash}\n` },
  });
}

/** Runs sabre/dav under Apache's PHP module, as Nextcloud does, with compressed listings. */
export function describeSabreDav(settings: ServerSettings): ServerProgram {
  const script = String.raw`<?php
    require 'Sabre/autoload.php';
    $server = new Sabre\DAV\Server(new Sabre\DAV\FS\Directory('${settings.rootDirectory}'));
    $server->setBaseUri('/dav/');
    $server->exec();`;
  return describeSite(settings, {
    modules: ['mpm_prefork', 'auth_basic', 'filter', 'deflate'],
    directives: [
      'LoadModule php_module /usr/lib/apache2/modules/libphp8.2.so',
      `AliasMatch ^/dav "${settings.stateDirectory}/server.php"`,
      'SetHandler application/x-httpd-php',
      'AddOutputFilterByType DEFLATE application/xml',
    ],
    authType: 'Basic',
    files: { users: buildHtpasswd(settings), 'server.php': script },
  });
}
