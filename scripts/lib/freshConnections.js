import http from "node:http";

// Loaded into the Firebase CLI. With all functions in one process, the CLI names the function to
// run in a message apart from the request. On a reused connection the request can arrive first,
// and is then answered by the previous function.
http.globalAgent = new http.Agent({ keepAlive: false });
