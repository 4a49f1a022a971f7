// Command socket-stand-in serves the app's WebSocket without a database, and prints its URL.
//
//	GET  /ws?token=  accepts any token that is not empty
//	POST /events     sends the body, {"type", "entity", "id"}, to every connection
//	POST /drop       closes every connection without a close frame, as a lost network does
package main

import (
	"flag"
	"fmt"
	"log"
	"net"
	"net/http"
	"time"
)

func main() {
	address := flag.String("address", "127.0.0.1:0", "listen address; port 0 takes a free port")
	flag.Parse()

	listener, err := net.Listen("tcp", *address)
	if err != nil {
		log.Fatalf("listen on %s: %v", *address, err)
	}
	fmt.Printf("http://%s\n", listener.Addr())
	server := &http.Server{Handler: newHandler(), ReadHeaderTimeout: 5 * time.Second}
	log.Fatal(server.Serve(listener))
}
