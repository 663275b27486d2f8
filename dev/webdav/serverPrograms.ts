// The paths of programs and modules are those of Debian's packages.
import { describeApache, describeApacheWithDigest, describeSabreDav } from './programs/apache';
import { describeNginx, NGINX_CONNECTION_LIMIT, NGINX_RATE_LIMIT } from './programs/nginx';
import { buildHtpasswd, type ServerProgram, type ServerSettings } from './programs/ServerProgram';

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
  apacheWithDigest: describeApacheWithDigest,
  sabreDav: describeSabreDav,
  nginx: describeNginx,
  nginxWithRateLimit: (settings: ServerSettings): ServerProgram =>
    describeNginx(settings, NGINX_RATE_LIMIT),
  nginxWithConnectionLimit: (settings: ServerSettings): ServerProgram =>
    describeNginx(settings, NGINX_CONNECTION_LIMIT),
  lighttpd: describeLighttpd,
  rclone: describeRclone,
};
