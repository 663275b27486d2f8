import { buildHtpasswd, type ServerProgram, type ServerSettings } from './ServerProgram';

/** Without a burst, nginx answers 503 to a request within 100 ms of the previous one. */
export const NGINX_RATE_LIMIT = `
  limit_req_zone $server_port zone=requests:1m rate=10r/s;
  limit_req zone=requests;`;

/** The bandwidth limit makes loopback requests overlap. */
export const NGINX_CONNECTION_LIMIT = `
  limit_conn_zone $server_port zone=connections:1m;
  limit_conn connections 2;
  limit_rate 10m;
  output_buffers 1 8k;`;

/** `limitDirectives` go into the http block. */
export function describeNginx(settings: ServerSettings, limitDirectives = ''): ServerProgram {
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
      error_log error.log;
      ${limitDirectives}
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
