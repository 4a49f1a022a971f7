// Package jobs runs queued and periodic work on River.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"fallbuch/server/internal/access"
	"fallbuch/server/internal/database"
	"fallbuch/server/internal/mail"
)

const workerCount = 4

// Registry collects the features' jobs and gives them their dependencies.
type Registry struct {
	Store    *database.Store
	SendMail mail.Send

	workers        *river.Workers
	periodicJobs   []*river.PeriodicJob
	periodicByName map[string]func(context.Context) error
}

type periodicArgs struct {
	Name string `json:"name"`
}

func (periodicArgs) Kind() string { return "periodic" }

// NewRegistry returns a registry without feature jobs.
func NewRegistry(store *database.Store, sendMail mail.Send) *Registry {
	registry := &Registry{
		Store: store, SendMail: sendMail,
		workers: river.NewWorkers(), periodicByName: map[string]func(context.Context) error{},
	}
	AddWorker(registry, func(ctx context.Context, args periodicArgs) error {
		return registry.RunPeriodic(ctx, args.Name)
	})
	return registry
}

// AddWorker handles the jobs that Tx.Enqueue adds with Args. A failed job is retried.
func AddWorker[Args river.JobArgs](registry *Registry, work func(context.Context, Args) error) {
	river.AddWorker(registry.workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return work(ctx, job.Args)
	}))
}

// AddPeriodic calls run at start-up and then at every interval, on one server instance.
// The schedule restarts with the process, so run queries for what is due.
func (r *Registry) AddPeriodic(name string, interval time.Duration, run func(context.Context) error) {
	r.periodicByName[name] = run
	r.periodicJobs = append(r.periodicJobs, river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) {
			return periodicArgs{Name: name}, &river.InsertOpts{MaxAttempts: 1}
		},
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// AddPeriodicPerOrganisation is AddPeriodic with one call per organisation, as its platform actor.
// One organisation's failure does not stop the others.
func (r *Registry) AddPeriodicPerOrganisation(
	name string, interval time.Duration, run func(context.Context, *database.Store, access.Actor) error,
) {
	r.AddPeriodic(name, interval, func(ctx context.Context) error {
		organisations, err := r.Store.Queries.ListOrganisations(ctx)
		if err != nil {
			return fmt.Errorf("list organisations: %w", err)
		}
		var failures []error
		for _, organisation := range organisations {
			actor, err := access.NewPlatformActor(organisation.ID, organisation.TimeZone)
			if err == nil {
				err = run(ctx, r.Store, actor)
			}
			failures = append(failures, err)
		}
		return errors.Join(failures...)
	})
}

// RunPeriodic runs the named periodic job once.
func (r *Registry) RunPeriodic(ctx context.Context, name string) error {
	run, isRegistered := r.periodicByName[name]
	if !isRegistered {
		return fmt.Errorf("periodic job %q is not registered", name)
	}
	return run(ctx)
}

// NewRunner returns a River client that works the queue. withPeriodicJobs also starts the schedule.
func (r *Registry) NewRunner(logger *slog.Logger, withPeriodicJobs bool) (*river.Client[pgx.Tx], error) {
	config := &river.Config{
		Logger:  logger,
		Queues:  map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: workerCount}},
		Workers: r.workers,
	}
	if withPeriodicJobs {
		config.PeriodicJobs = r.periodicJobs
	}
	return river.NewClient(riverpgxv5.New(r.Store.Pool), config)
}
