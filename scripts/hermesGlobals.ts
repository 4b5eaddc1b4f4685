// The phone's Hermes has these built in. The last command-line build, 0.12, is older than they are.
export { decode as atob, encode as btoa } from 'base-64';
