import { createHash } from 'node:crypto';

// The paths of programs and modules are those of Debian's packages.

interface ServerSettings {
  rootDirectory: string;
  /** Holds the configuration, the account, and for https `certificate.pem` and `key.pem`. */
  stateDirectory: string;
  host: string;
  port: number;
  isHttps: boolean;
  username: string;
  password: string;
}

interface ServerProgram {
  /** Runs in the foreground, and serves `rootDirectory` at "/dav/". */
  command: [string, ...string[]];
  /** The content of each file to create in `stateDirectory`. */
  files: Record<string, string>;
}

const APACHE_MODULES = [
  'mpm_event',
  'alias',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'auth_basic',
  'dav',
  'dav_fs',
  'ssl',
];

function buildHtpasswd({ username, password }: ServerSettings): string {
  return `${username}:{SHA}${createHash('sha1').update(password).digest('base64')}\n`;
}

function describeApache(settings: ServerSettings): ServerProgram {
  const { rootDirectory, stateDirectory, host, port, isHttps } = settings;
  const configuration = [
    ...APACHE_MODULES.map(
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
    `Alias /dav "${rootDirectory}"`,
    '<Location /dav>',
    'Dav On',
    'AuthType Basic',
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
    files: { 'server.conf': configuration.join('\n'), users: buildHtpasswd(settings) },
  };
}

function describeNginx(settings: ServerSettings): ServerProgram {
  const { rootDirectory, stateDirectory, host, port, isHttps } = settings;
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  const configuration = `
    load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
    daemon off;
    pid server.pid;
    events {}
    http {
      access_log off;
      ${temporaryPaths.join('\n')}
      server {
        listen ${host}:${port} ${isHttps ? 'ssl' : ''};
        ssl_certificate certificate.pem;
        ssl_certificate_key key.pem;
        location /dav/ {
          alias "${rootDirectory}/";
          dav_ext_methods PROPFIND OPTIONS;
          auth_basic Music;
          auth_basic_user_file users;
        }
      }
    }`;
  return {
    command: ['/usr/sbin/nginx', '-e', 'stderr', '-p', stateDirectory, '-c', 'server.conf'],
    files: { 'server.conf': configuration, users: buildHtpasswd(settings) },
  };
}

function describeLighttpd(settings: ServerSettings): ServerProgram {
  const { rootDirectory, stateDirectory, host, port, isHttps, username, password } = settings;
  const tlsConfiguration = `
    server.modules += ("mod_openssl")
    ssl.engine = "enable"
    ssl.pemfile = "${stateDirectory}/certificate.pem"
    ssl.privkey = "${stateDirectory}/key.pem"`;
  const configuration = `
    server.modules = ("mod_alias", "mod_auth", "mod_authn_file", "mod_webdav")
    server.bind = "${host}"
    server.port = ${port}
    server.document-root = "${rootDirectory}"
    server.stat-cache-engine = "disable"
    alias.url = ("/dav" => "${rootDirectory}")
    webdav.activate = "enable"
    webdav.is-readonly = "enable"
    auth.backend = "plain"
    auth.backend.plain.userfile = "${stateDirectory}/users"
    auth.require = ("/" => ("method" => "basic", "realm" => "Music", "require" => "valid-user"))
    ${isHttps ? tlsConfiguration : ''}
  `;
  return {
    command: ['/usr/sbin/lighttpd', '-D', '-f', `${stateDirectory}/server.conf`],
    files: { 'server.conf': configuration, users: `${username}:${password}\n` },
  };
}

function describeRclone(settings: ServerSettings): ServerProgram {
  const { rootDirectory, stateDirectory, host, port, isHttps } = settings;
  const options = [
    `--addr=${host}:${port}`,
    '--baseurl=/dav',
    `--config=${stateDirectory}/server.conf`,
    `--htpasswd=${stateDirectory}/users`,
    '--read-only',
    '--dir-cache-time=0s',
    ...(isHttps
      ? [`--cert=${stateDirectory}/certificate.pem`, `--key=${stateDirectory}/key.pem`]
      : []),
  ];
  return {
    command: ['rclone', 'serve', 'webdav', rootDirectory, ...options],
    files: { 'server.conf': '', users: buildHtpasswd(settings) },
  };
}

export const SERVER_PROGRAMS = {
  apache: describeApache,
  nginx: describeNginx,
  lighttpd: describeLighttpd,
  rclone: describeRclone,
};
